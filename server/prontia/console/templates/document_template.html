{% extends "layouts/clinic.html" %}
{% set section = "templates" %}
{% set text = messages.document_templates %}

{% block title %}{{ template_row.title if template_row else t(text.ADD) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/templates", t(messages.navigation.TEMPLATES)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(request.url.path, class="card stack") %}
    <div class="columns">
      {{ fields.input("title", text.TITLE) }}
      {{ fields.select("type", text.TYPE, text.TYPES) }}
    </div>
    {{ fields.textarea("body", text.BODY, text.BODY_HINT, rows=14) }}
    {{ ui.heading(text.PLACEHOLDERS, text.PLACEHOLDERS_HINT) }}
    <dl class="columns narrow">
      {% for name, label in text.PLACEHOLDER_NAMES.items() %}
        <div><dt><code>{{ "{{" ~ name ~ "}}" }}</code></dt><dd><small>{{ t(label) }}</small></dd></div>
      {% endfor %}
    </dl>
    {{ fields.checkbox("active", common.AVAILABLE_TO_STAFF) }}
    <div class="actions">
      <button class="button">{{ t(common.SAVE) }}</button>
      <button class="button tonal" name="isPreview" value="True" formaction="#preview">{{ t(text.UPDATE_PREVIEW) }}</button>
    </div>
  {% endcall %}
  {% if preview_blocks and not form.field_errors %}
    <div id="preview">
      {{ ui.heading(text.PREVIEW, text.UNSAVED_PREVIEW if form.is_checked("isPreview") else text.PREVIEW_HINT) }}
    </div>
    <article class="card paper document">
      {% include "layouts/letterhead.html" %}
      <h2>{{ form.get_value("title") }}</h2>
      {% for css_class, block_text in preview_blocks %}
        <p class="{{ css_class }}">{{ block_text }}</p>
      {% endfor %}
    </article>
  {% endif %}
{% endblock %}
