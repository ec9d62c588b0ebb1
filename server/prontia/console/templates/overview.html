{% extends "layouts/clinic.html" %}
{% set section = "" %}
{% set text = messages.overview %}

{% macro shortcut(path, icon, label) %}
  <a class="card" href="{{ clinic_path }}{{ path }}">{{ ui.icon(icon) }}{{ t(label) }}</a>
{% endmacro %}

{% macro step(is_done, path, icon, label, hint) %}
  {% call ui.row(ui.tile("check", "success") if is_done else ui.tile(icon), t(label), [t(hint)], path) %}
    {{ ui.pill(text.DONE, "success") if is_done else ui.pill(text.TO_DO, "warning") }}
  {% endcall %}
{% endmacro %}

{% block title %}{{ t(messages.navigation.OVERVIEW) }}{% endblock %}

{% block main %}
  {% set done_count = checklist | sum %}
  {% set is_complete = done_count == checklist | length %}
  <div class="hero">
    <div class="content">
      <h1>{{ t(text.GREETING, name=scope.user_name) }}</h1>
      <p>{{ t(text.COMPLETE if is_complete else text.INCOMPLETE) }}</p>
    </div>
  </div>
  <div class="content">
    <div class="card counters">
      {{ ui.counter(counts.patients, messages.navigation.PATIENTS) }}
      {{ ui.counter(counts.patients_with_access, text.WITH_ACCESS) }}
      {{ ui.counter(counts.staff, messages.accounts.GROUPS.staff) }}
    </div>
    <div class="shortcuts">
      {{ shortcut("/access/account", "account-plus-outline", messages.accounts.ADD_STAFF) }}
      {{ shortcut("/letters", "email-outline", messages.letters.TITLE) }}
      {{ shortcut("/closures/new", "calendar-remove-outline", messages.closures.ADD) }}
      {{ shortcut("/poster", "qrcode", messages.navigation.POSTER) }}
    </div>
    <section class="card stack">
      <div class="row-body">
        <h2>{{ t(text.CHECKLIST) }}</h2>
        <span class="muted">{{ t(text.PROGRESS, done=done_count, total=checklist | length) }}</span>
      </div>
      <progress value="{{ done_count }}" max="{{ checklist | length }}" aria-label="{{ t(text.CHECKLIST) }}"></progress>
      <ul class="rows">
        {{ step(checklist.has_contact, "/details", "domain", text.CONTACT, text.CONTACT_HINT) }}
        {{ step(checklist.has_service, "/services", "tag-outline", text.SERVICES, text.SERVICES_HINT) }}
        {{ step(checklist.has_bookable_professional, "/professionals", "stethoscope", text.PROFESSIONALS,
                text.PROFESSIONALS_HINT) }}
        {{ step(checklist.has_issuer, "/issuers", "briefcase-outline", text.ISSUER, text.ISSUER_HINT) }}
        {{ step(checklist.has_pix_key, "/pix", "bank-outline", text.PIX, text.PIX_HINT) }}
        {{ step(checklist.has_linked_professional, "/accounts?group=staff", "account-key-outline", text.STAFF,
                text.STAFF_HINT) }}
        {{ step(checklist.has_patient, "/import", "tray-arrow-up", text.PATIENTS, text.PATIENTS_HINT) }}
        {{ step(checklist.has_patient_login, "/letters", "email-outline", text.LETTERS, text.LETTERS_HINT) }}
      </ul>
    </section>
  </div>
{% endblock %}
