{% extends "layouts/clinic.html" %}
{% set section = "audit" %}
{% set text = messages.audit %}

{% block title %}{{ t(messages.navigation.AUDIT) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block content %}
  <form class="card stack" role="search">
    {{ fields.input("query", text.SEARCH, type="search") }}
    <div class="columns narrow">
      {{ fields.select("entity", text.ENTITY, text.ENTITIES, empty_label=text.ANY) }}
      {{ fields.select("action", text.ACTION, text.ACTIONS, empty_label=text.ANY) }}
      {{ fields.input("startDate", common.START_DATE, type="date") }}
      {{ fields.input("endDate", common.END_DATE, type="date") }}
    </div>
    {{ actions.submit(common.SEARCH) }}
  </form>
  <ul class="card rows">
    {% for event, detail_texts in events %}
      {% call ui.row(
        ui.avatar(event.user_name) if event.user_name else ui.tile("cog-outline", "neutral"),
        t(text.ENTITIES[event.entity]) ~ " · " ~ t(text.ACTIONS[event.action]),
        [event.account_login, event.patient_name] + detail_texts,
      ) %}
        <small class="byline">
          {{ event.user_name or t(text.SYSTEM) }}<br>
          <span class="figure">{{ event.created_at | instant(scope.timezone) }}</span>
        </small>
      {% endcall %}
    {% else %}
      {{ ui.no_results() }}
    {% endfor %}
  </ul>
  {{ ui.pagination(next_cursor) }}
{% endblock %}
