{% extends "layouts/clinic.html" %}
{% set section = "closures" %}
{% set text = messages.closures %}

{% block title %}{{ t(messages.navigation.CLOSURES) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}
{% block page_actions %}{{ actions.add_link("/closures/new", text.ADD) }}{% endblock %}

{% block content %}
  <ul class="card rows">
    {% for closure in closures %}
      {% call ui.row(ui.tile("calendar-remove-outline"), closure.reason, [
        format_period(closure.start, closure.end, scope.timezone),
        professional_names.get(closure.professional_id) or t(text.WHOLE_CLINIC),
      ]) %}
        {{ actions.confirm_button("/closures/" ~ closure.id ~ "/delete", common.REMOVE, text.REMOVE_CONSEQUENCE) }}
      {% endcall %}
    {% else %}
      {{ ui.empty_state("calendar-remove-outline", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
{% endblock %}
