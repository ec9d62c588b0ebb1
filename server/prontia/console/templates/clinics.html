{% extends "layouts/standalone.html" %}

{% block title %}{{ t(messages.login.CHOOSE_CLINIC) }}{% endblock %}
{% block description %}{{ t(messages.login.CHOOSE_CLINIC_HINT) }}{% endblock %}

{% block content %}
  <ul class="rows">
    {% for clinic in memberships | map(attribute="clinic") %}
      <li>
        <a class="row" href="{{ urls.build_clinic_path(clinic.id) }}/">
          {{ ui.tile("tooth-outline" if clinic.platform == "dental" else "stethoscope") }}
          <div class="row-body">
            <div><strong>{{ clinic.name }}</strong><small>{{ t(messages.clinic.PLATFORMS[clinic.platform]) }}</small></div>
          </div>
          {{ ui.icon("chevron-right") }}
        </a>
      </li>
    {% endfor %}
  </ul>
  {% call actions.post_form(urls.LOGOUT_PATH, class="stack") %}
    <button class="button tonal">{{ t(messages.login.SIGN_OUT) }}</button>
  {% endcall %}
{% endblock %}
