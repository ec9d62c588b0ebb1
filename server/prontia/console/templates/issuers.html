{% extends "layouts/clinic.html" %}
{% set section = "issuers" %}
{% set text = messages.issuers %}

{% block title %}{{ t(messages.navigation.ISSUERS) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}
{% block page_actions %}{{ actions.add_link("/issuers/new", text.ADD) }}{% endblock %}

{% block content %}
  <ul class="card rows">
    {% for issuer in issuers %}
      {% call ui.row(ui.tile("briefcase-outline"), issuer.name, [issuer.tax_id | tax_id], "/issuers/" ~ issuer.id) %}
        {{ ui.pill(common.INACTIVE, "neutral") if not issuer.active }}
      {% endcall %}
    {% else %}
      {{ ui.empty_state("briefcase-outline", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
{% endblock %}
