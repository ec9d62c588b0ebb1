{# Inputs that take their value and their error from `form`. Other arguments become attributes. #}
{% from "macros/ui.html" import banner, icon %}

{% macro _attributes(name, hint) -%}
  {{ {
    "id": name,
    "name": name,
    "aria-invalid": "true" if name in form.field_errors else none,
    "aria-describedby": name ~ "-note" if hint or name in form.field_errors else none,
  } | xmlattr }}
{%- endmacro %}

{% macro _note(name, hint) %}
  {% set error = form.field_errors.get(name) %}
  {% if error %}
    <small id="{{ name }}-note" class="error">{{ t(error.message, **error.parameters) }}</small>
  {% elif hint %}
    <small id="{{ name }}-note">{{ t(hint) }}</small>
  {% endif %}
{% endmacro %}

{% macro _label(name, label, is_optional=false) -%}
  <label for="{{ name }}">
    {{- label if label is string else t(label) }}{{ " " ~ t(messages.common.OPTIONAL) if is_optional -}}
  </label>
{%- endmacro %}

{% macro input(name, label, hint=none, type="text", icon_name=none, is_optional=false) %}
  {% set attributes = dict({"autocomplete": "off", "placeholder": " "}, **kwargs) %}
  <div class="field">
    <div class="control">
      {{ icon(icon_name) if icon_name }}
      {{ _label(name, label, is_optional) }}
      <input type="{{ type }}" value="{{ form.get_value(name) if type != "password" }}"
             {{ _attributes(name, hint) }}{{ attributes | xmlattr }}>
    </div>
    {{ _note(name, hint) }}
  </div>
{% endmacro %}

{% macro textarea(name, label, hint=none, rows=4) %}
  <div class="field">
    <div class="control">
      {{ _label(name, label) }}
      <textarea rows="{{ rows }}" {{ _attributes(name, hint) }}>{{ form.get_value(name) }}</textarea>
    </div>
    {{ _note(name, hint) }}
  </div>
{% endmacro %}

{# `options` maps each value to a string or a Message. `empty_label` adds the option of no value. #}
{% macro select(name, label, options, hint=none, empty_label=none) %}
  <div class="field">
    <div class="control">
      {{ _label(name, label) }}
      <select {{ _attributes(name, hint) }}>
        {% if empty_label %}<option value="">{{ t(empty_label) }}</option>{% endif %}
        {% for value, text in options.items() %}
          <option value="{{ value }}" {{ "selected" if value | string == form.get_value(name) }}>
            {{- text if text is string else t(text) -}}
          </option>
        {% endfor %}
      </select>
      {{ icon("chevron-down") }}
    </div>
    {{ _note(name, hint) }}
  </div>
{% endmacro %}

{% macro checkbox(name, label, hint=none) %}
  <div class="field">
    <label class="checkbox">
      <input type="checkbox" value="True" {{ _attributes(name, hint) }} {{ "checked" if form.is_checked(name) }}>
      {{ t(label) }}
    </label>
    {{ _note(name, hint) }}
  </div>
{% endmacro %}

{% macro hidden(name) %}
  {% if form.get_value(name) %}<input type="hidden" name="{{ name }}" value="{{ form.get_value(name) }}">{% endif %}
{% endmacro %}

{% macro mail_checkbox() %}
  {% if is_mail_enabled() %}
    {{ checkbox("sendsMail", messages.letters.SEND_MAIL, messages.letters.SEND_MAIL_HINT) }}
  {% endif %}
{% endmacro %}

{# `retained_name` is another query parameter of the page, which the search keeps. #}
{% macro search(label, retained_name="") %}
  <form class="search" role="search">
    {{ hidden(retained_name) }}
    {{ input("query", label, type="search", maxlength=200) }}
    <button class="button" aria-label="{{ t(messages.common.SEARCH) }}">{{ icon("magnify") }}</button>
  </form>
{% endmacro %}

{% macro error_summary() %}
  {% if form.general_error %}
    {{ banner(t(form.general_error.message, **form.general_error.parameters), "error") }}
  {% elif form.field_errors %}
    {{ banner(t(messages.validation.CHECK_FIELDS), "error") }}
  {% endif %}
{% endmacro %}
