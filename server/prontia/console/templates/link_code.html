{% extends "layouts/clinic.html" %}
{% set section = "accounts" %}
{% set text = messages.access %}

{% block title %}{{ t(text.METHODS["link-code"]) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/accounts", t(messages.navigation.ACCOUNTS)) }}{% endblock %}
{% block page_actions %}<div class="actions">{{ actions.print_button() }}</div>{% endblock %}

{% block content %}
  {{ ui.banner(t(text.CODE_SHOWN_ONCE), "warning") }}
  <article class="card paper" lang="{{ clinic_locale }}">
    {% include "layouts/letterhead.html" %}
    <h2>{{ text.CODE_HEADLINE.translate(clinic_locale) }}</h2>
    <p>{{ text.CODE_INSTRUCTIONS.translate(clinic_locale) }}</p>
    <dl class="secrets">
      <dt>{{ text.METHODS["link-code"].translate(clinic_locale) }}</dt>
      <dd>{{ code }}</dd>
    </dl>
    <p>{{ text.CODE_EXPIRY.translate(clinic_locale, expiry=expires_at | instant(scope.timezone, locale=clinic_locale)) }}</p>
  </article>
{% endblock %}
