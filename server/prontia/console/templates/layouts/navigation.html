{% set names = messages.navigation %}
{% macro item(path, icon, label) %}
  <a class="menu-item" href="{{ clinic_path }}/{{ path }}" {{ ui.current(path == section) }}>
    {{ ui.icon(icon) }}{{ t(label) }}
  </a>
{% endmacro %}
<nav id="navigation" class="navigation" popover aria-label="{{ t(names.MENU) }}">
  {{ item("", "home-outline", names.OVERVIEW) }}
  <h2>{{ t(names.PEOPLE) }}</h2>
  {{ item("accounts", "account-key-outline", names.ACCOUNTS) }}
  {{ item("patients", "account-group-outline", names.PATIENTS) }}
  <h2>{{ t(names.CLINIC) }}</h2>
  {{ item("details", "domain", names.DETAILS) }}
  {{ item("services", "tag-outline", names.SERVICES) }}
  {{ item("professionals", "stethoscope", names.PROFESSIONALS) }}
  {{ item("closures", "calendar-remove-outline", names.CLOSURES) }}
  {{ item("pix", "bank-outline", names.PIX) }}
  {{ item("poster", "qrcode", names.POSTER) }}
  <h2>{{ t(names.DOCUMENTS) }}</h2>
  {{ item("issuers", "briefcase-outline", names.ISSUERS) }}
  {{ item("templates", "file-document-outline", names.TEMPLATES) }}
  {{ item("anamnesis", "clipboard-text-outline", names.ANAMNESIS) }}
  <h2>{{ t(names.DATA) }}</h2>
  {{ item("import", "tray-arrow-up", names.IMPORT) }}
  {{ item("exports", "tray-arrow-down", names.EXPORTS) }}
  {{ item("audit", "history", names.AUDIT) }}
</nav>
