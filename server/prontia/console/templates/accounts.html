{% extends "layouts/clinic.html" %}
{% import "macros/memberships.html" as membership_ui with context %}
{% set section = "accounts" %}
{% set text = messages.accounts %}

{% block title %}{{ t(messages.navigation.ACCOUNTS) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block page_actions %}
  <div class="actions">
    {{ actions.link("/patients", text.ADD_PATIENT, "plus", "tonal") }}
    {{ actions.link("/access/account", text.ADD_STAFF, "plus") }}
  </div>
{% endblock %}

{% block content %}
  {% if pending_codes %}
    <section class="card stack">
      {{ ui.heading(messages.access.PENDING_CODES, messages.access.PENDING_CODES_HINT) }}
      <ul class="rows">
        {% for pending_code in pending_codes %}
          {% set link_code = pending_code.link_code %}
          {% call ui.row(ui.tile("account-key-outline"), membership_ui.role_name(pending_code.membership_input), [
            pending_code.patient_name,
            t(messages.access.CODE_ISSUED_AT, time=link_code.created_at | instant(scope.timezone)),
          ]) %}
            {{ actions.confirm_button("/access/link-code/" ~ link_code.id ~ "/revoke",
                                      messages.access.REVOKE_CODE, messages.access.REVOKE_CONSEQUENCE) }}
          {% endcall %}
        {% endfor %}
      </ul>
    </section>
  {% endif %}
  {{ fields.search(text.SEARCH, "group") }}
  <div class="chips">
    {{ ui.chip_link("?" ~ {"query": query.query} | urlencode, text.ALL, query.group is none) }}
    {% for group, label in text.GROUPS.items() %}
      {{ ui.chip_link("?" ~ {"query": query.query, "group": group} | urlencode, label, query.group == group) }}
    {% endfor %}
  </div>
  <ul class="card rows">
    {% for user in page.rows %}
      {% call ui.row(ui.avatar(user.display_name), user.display_name, [user.login], "/accounts/" ~ user.id) %}
        {{ membership_ui.user_status(user) }}
        {% for details in memberships if details.user.id == user.id and details.is_in_force %}
          {% set role_name = membership_ui.role_name(details.membership) %}
          {% if loop.changed(role_name) %}<span class="pill">{{ role_name }}</span>{% endif %}
        {% else %}
          {{ ui.pill(common.INACTIVE, "neutral") }}
        {% endfor %}
      {% endcall %}
    {% else %}
      {{ ui.no_results() }}
    {% endfor %}
  </ul>
  {{ ui.pagination(page.next_cursor) }}
{% endblock %}
