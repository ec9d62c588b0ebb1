{% extends "layouts/clinic.html" %}
{% set section = "accounts" %}
{% set text = messages.credentials %}

{% block title %}{{ t(messages.letters.TITLE if letters | length > 1 else messages.letters.ONE_LETTER) }}{% endblock %}
{% block back_link %}{{ ui.back_link(back_path, t(common.BACK)) }}{% endblock %}
{% block page_actions %}<div class="actions">{{ actions.print_button() }}</div>{% endblock %}

{% block content %}
  {{ ui.banner(t(messages.letters.SHOWN_ONCE), "warning") }}
  {% for letter in letters %}
    {% set user = letter.user %}
    {% set letter_locale = user.locale or clinic_locale %}
    {% if is_mailed and user.email %}
      {{ ui.banner(t(messages.letters.MAILED, email=user.email), "success") }}
    {% endif %}
    <article class="card paper" lang="{{ letter_locale }}">
      {% include "layouts/letterhead.html" %}
      <h2>{{ text.GREETING.translate(letter_locale, name=user.display_name) }}</h2>
      <p>{{ text.INSTRUCTIONS.translate(letter_locale) }}</p>
      <dl class="secrets columns">
        <div><dt>{{ text.LOGIN.translate(letter_locale) }}</dt><dd>{{ user.login }}</dd></div>
        <div><dt>{{ text.TEMPORARY_PASSWORD.translate(letter_locale) }}</dt><dd>{{ letter.temporary_password }}</dd></div>
      </dl>
      {% set expiry = user.password_expires_at | instant(scope.timezone, locale=letter_locale) %}
      <p>{{ text.EXPIRY.translate(letter_locale, expiry=expiry) }}</p>
      <p class="muted">{{ messages.letters.KEEP_PRIVATE.translate(letter_locale) }}</p>
    </article>
  {% endfor %}
{% endblock %}
