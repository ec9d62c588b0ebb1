{% extends "layouts/clinic.html" %}
{% set section = "closures" %}

{% block title %}{{ t(messages.closures.CREATED) }}{% endblock %}
{% block description %}{{ closure.reason }} · {{ format_period(closure.start, closure.end, scope.timezone) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/closures", t(messages.navigation.CLOSURES)) }}{% endblock %}

{% block content %}
  {{ ui.affected_appointments(closure.affected_appointments, messages.closures.OVERLAPPING) }}
{% endblock %}
