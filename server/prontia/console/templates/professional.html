{% extends "layouts/clinic.html" %}
{% set section = "professionals" %}
{% set text = messages.professionals %}

{% block title %}{{ professional.name if professional else t(text.ADD) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/professionals", t(messages.navigation.PROFESSIONALS)) }}{% endblock %}

{% block content %}
  {% if affected_appointments %}
    {{ ui.affected_appointments(affected_appointments, text.OUTSIDE_HOURS if professional.active else text.STILL_BOOKED) }}
  {% endif %}
  {% call actions.post_form(class="stack") %}
    <section class="card stack">
      {{ fields.input("name", common.NAME) }}
      <div class="columns">
        {{ fields.input("specialty", text.SPECIALTY) }}
        {{ fields.input("councilNumber", text.COUNCIL_NUMBER, text.COUNCIL_NUMBER_HINT, is_optional=true) }}
      </div>
    </section>
    <section class="card stack">
      {{ ui.heading(text.SERVICES, text.SERVICES_HINT if services else text.ADD_SERVICES_FIRST) }}
      <div class="chips" role="group" aria-label="{{ t(text.SERVICES) }}">
        {% for service in services %}
          <label class="chip">
            <input type="checkbox" name="serviceIds" value="{{ service.id }}"
                   {{ "checked" if service.id | string in form.list_values("serviceIds") }}>
            {{ service.name }}
          </label>
        {% endfor %}
      </div>
    </section>
    <section class="card stack">
      {{ ui.heading(text.HOURS, text.HOURS_HINT) }}
      <div class="columns">
        {% for weekday, name in hours_field_names.items() %}
          {{ fields.input(name, weekday | weekday, placeholder=t(text.DAY_OFF)) }}
        {% endfor %}
      </div>
    </section>
    {{ actions.submit() }}
  {% endcall %}
  {% if professional %}
    {{ actions.activation_card("/professionals/" ~ professional.id, professional.active, text.DEACTIVATE_CONSEQUENCE) }}
  {% endif %}
{% endblock %}
