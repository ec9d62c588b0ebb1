{% extends "layouts/clinic.html" %}
{% set section = "issuers" %}
{% set text = messages.issuers %}

{% block title %}{{ issuer.name if issuer else t(text.ADD) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/issuers", t(messages.navigation.ISSUERS)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="card stack") %}
    <div class="columns">
      {{ fields.input("legalName", text.LEGAL_NAME) }}
      {{ fields.input("taxId", text.TAX_ID, autocapitalize="characters") }}
    </div>
    {{ actions.submit() }}
  {% endcall %}
  {% if issuer %}
    {{ actions.activation_card("/issuers/" ~ issuer.id, issuer.active, text.DEACTIVATE_CONSEQUENCE) }}
  {% endif %}
{% endblock %}
