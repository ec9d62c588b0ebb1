{% extends "layouts/clinic.html" %}
{% set section = "templates" %}
{% set text = messages.document_templates %}

{% block title %}{{ t(messages.navigation.TEMPLATES) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}
{% block page_actions %}{{ actions.add_link("/templates/new", text.ADD) }}{% endblock %}

{% block content %}
  <ul class="card rows">
    {% for template in templates %}
      {% call ui.row(ui.tile("file-document-outline"), template.title, [t(text.TYPES[template.type])],
                     "/templates/" ~ template.id) %}
        {{ ui.pill(common.INACTIVE, "neutral") if not template.active }}
      {% endcall %}
    {% else %}
      {{ ui.empty_state("file-document-outline", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
{% endblock %}
