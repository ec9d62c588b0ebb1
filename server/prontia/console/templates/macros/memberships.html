{% import "macros/ui.html" as ui with context %}
{% import "macros/fields.html" as fields with context %}
{% set text = messages.memberships %}

{# The fields of a MembershipInput: a guardian's if there is a `patient`, and otherwise staff's. #}
{% macro inputs(patient, professional_names) %}
  {% if patient %}
    {{ fields.select("relationship", text.USED_BY, text.GUARDIAN_OPTIONS, empty_label=text.THE_PATIENT) }}
    {{ fields.checkbox("endsAtAdulthood", text.ENDS_AT_ADULTHOOD, text.ENDS_AT_ADULTHOOD_HINT) }}
  {% else %}
    <div class="columns">
      {{ fields.select("role", text.ROLE, {"staff": text.ROLES.staff, "manager": text.ROLES.manager}, text.ROLE_HINT) }}
      {{ fields.select("professionalId", text.PROFESSIONAL, professional_names, text.PROFESSIONAL_HINT,
                       empty_label=text.NO_PROFESSIONAL) }}
    </div>
  {% endif %}
{% endmacro %}

{% macro role_name(membership) -%}
  {{ t(text.GUARDIAN if membership.relationship else text.ROLES[membership.role]) }}
{%- endmacro %}

{% macro status(details) %}
  {% if not details.membership.active %}
    {{ ui.pill(messages.common.INACTIVE, "neutral") }}
  {% elif not details.is_in_force %}
    {{ ui.pill(text.ENDED_AT_ADULTHOOD, "neutral") }}
  {% elif details.membership.ends_at_adulthood %}
    {{ ui.pill(text.UNTIL_ADULTHOOD, "info") }}
  {% endif %}
{% endmacro %}

{% macro user_status(user) %}
  {% if user.is_blocked %}
    {{ ui.pill(messages.accounts.BLOCKED, "error") }}
  {% elif user.password_expires_at and user.password_expires_at <= get_now() %}
    {{ ui.pill(messages.accounts.PASSWORD_EXPIRED, "error") }}
  {% elif user.password_expires_at %}
    {{ ui.pill(messages.credentials.TEMPORARY_PASSWORD, "warning") }}
  {% endif %}
{% endmacro %}
