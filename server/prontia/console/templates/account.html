{% extends "layouts/clinic.html" %}
{% import "macros/memberships.html" as membership_ui with context %}
{% set section = "accounts" %}
{% set text = messages.accounts %}
{% set path = "/accounts/" ~ user.id %}

{% block title %}{{ user.display_name }}{% endblock %}
{% block description %}{{ t(messages.credentials.LOGIN) }}: {{ user.login }}{% endblock %}
{% block back_link %}{{ ui.back_link("/accounts", t(messages.navigation.ACCOUNTS)) }}{% endblock %}
{% block page_actions %}{{ membership_ui.user_status(user) }}{% endblock %}

{% block content %}
  <section class="card stack">
    {{ ui.heading(text.MEMBERSHIPS, text.MEMBERSHIPS_HINT) }}
    <ul class="rows">
      {% for details in memberships %}
        {% set membership = details.membership %}
        {% call ui.row(
          ui.tile("account-outline" if membership.patient_id else "badge-account-outline"),
          membership_ui.role_name(membership),
          [
            details.patient_name,
            details.professional_name,
            membership.relationship and t(messages.memberships.RELATIONSHIPS[membership.relationship]),
          ],
          "/memberships/" ~ membership.id,
        ) %}
          {{ membership_ui.status(details) }}
        {% endcall %}
      {% endfor %}
    </ul>
    {% set login_query = {"login": user.login} | urlencode %}
    <div class="actions">
      {{ actions.link("/patients?" ~ login_query, text.LINK_PATIENT, "plus", "tonal") }}
      {% if not memberships | rejectattr("patient_name") | list %}
        {{ actions.link("/access/membership?" ~ login_query, text.ADD_TO_STAFF, "plus", "tonal") }}
      {% endif %}
    </div>
  </section>
  {% if is_shared %}
    {{ ui.banner(t(messages.errors.BY_CODE.shared_account), "info") }}
  {% else %}
    {% call actions.post_form(clinic_path ~ path, class="card stack") %}
      {{ ui.heading(text.CONTACT) }}
      <div class="columns">
        {{ fields.input("name", common.NAME) }}
        {{ fields.input("email", common.EMAIL, text.EMAIL_CONFIRMED if user.email_confirmed_at else text.EMAIL_HINT,
                        type="email", is_optional=true) }}
      </div>
      {{ actions.submit() }}
    {% endcall %}
    <section class="card stack">
      {{ ui.heading(text.SECURITY, text.SECURITY_HINT) }}
      <div class="actions">
        {{ actions.confirm_button(path ~ "/password", text.RESET_PASSWORD, text.RESET_CONSEQUENCE, tone="",
                                  extra_fields=fields.mail_checkbox() if user.email else "") }}
        {% if user.is_blocked %}
          {{ actions.flag_button(path ~ "/enabled", text.UNBLOCK, "enabled") }}
        {% else %}
          {{ actions.confirm_button(path ~ "/enabled", text.BLOCK, text.BLOCK_CONSEQUENCE) }}
        {% endif %}
      </div>
    </section>
  {% endif %}
{% endblock %}
