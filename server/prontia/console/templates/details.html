{% extends "layouts/clinic.html" %}
{% set section = "details" %}
{% set text = messages.clinic %}

{% block title %}{{ t(messages.navigation.DETAILS) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="stack") %}
    <section class="card stack">
      <div class="columns">
        {{ fields.input("name", common.NAME) }}
        {{ fields.select("platform", text.PLATFORM, text.PLATFORMS) }}
        {{ fields.input("phone", text.PHONE, type="tel") }}
        {{ fields.input("address", text.ADDRESS) }}
        {{ fields.select("locale", text.LOCALE, language_names, text.LOCALE_HINT) }}
        {{ fields.select("timezone", text.TIMEZONE, timezones, text.TIMEZONE_HINT) }}
      </div>
    </section>
    <section class="card stack">
      {{ ui.heading(text.POSITION, text.POSITION_HINT) }}
      <div class="columns">
        {{ fields.input("lat", text.LATITUDE) }}
        {{ fields.input("lng", text.LONGITUDE) }}
        {{ fields.input("clockRadiusM", text.RADIUS, text.RADIUS_HINT, inputmode="numeric") }}
      </div>
    </section>
    <section class="card stack">
      {{ ui.heading(text.CANCELLATION) }}
      {{ fields.input("cancelCutoffH", text.CUTOFF, text.CUTOFF_HINT, inputmode="numeric") }}
    </section>
    {{ actions.submit() }}
  {% endcall %}
{% endblock %}
