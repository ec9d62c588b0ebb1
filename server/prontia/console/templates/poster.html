{% extends "layouts/clinic.html" %}
{% set section = "poster" %}
{% set text = messages.poster %}

{% block title %}{{ t(messages.navigation.POSTER) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block page_actions %}
  <div class="actions">
    {{ actions.confirm_button("/poster/replace", text.REPLACE, text.REPLACE_CONSEQUENCE) }}
    {{ actions.print_button() }}
  </div>
{% endblock %}

{% block content %}
  <article class="card paper" lang="{{ clinic_locale }}">
    {% include "layouts/letterhead.html" %}
    <div class="stack poster">
      <h2>{{ text.HEADLINE.translate(clinic_locale) }}</h2>
      <img src="{{ clinic_path }}/poster/qr.svg" alt="{{ t(messages.navigation.POSTER) }}">
      <ol>
        {% for step in [text.OPEN_APP, text.TAP_CHECK_IN, text.SCAN_CODE] %}
          <li>{{ step.translate(clinic_locale) }}</li>
        {% endfor %}
      </ol>
      <p class="muted">{{ text.NO_CAMERA.translate(clinic_locale) }}</p>
    </div>
  </article>
{% endblock %}
