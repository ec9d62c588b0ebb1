{% extends "layouts/clinic.html" %}
{% set section = "pix" %}
{% set text = messages.pix %}

{% block title %}{{ t(messages.navigation.PIX) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block page_actions %}
  {% if account %}
    <div class="actions">{{ actions.confirm_button("/pix/delete", common.REMOVE, text.REMOVE_CONSEQUENCE) }}</div>
  {% endif %}
{% endblock %}

{% block content %}
  {% call actions.post_form(class="card stack") %}
    <div class="columns">
      {{ fields.select("keyType", text.KEY_TYPE, text.KEY_TYPES) }}
      {{ fields.input("key", text.KEY, autocapitalize="none") }}
      {{ fields.input("merchantName", text.MERCHANT_NAME) }}
      {{ fields.input("merchantCity", text.MERCHANT_CITY) }}
    </div>
    {{ ui.banner(t(text.MANUAL_RECORDING)) }}
    {{ actions.submit() }}
  {% endcall %}
{% endblock %}
