{% extends "layouts/standalone.html" %}
{% set text = messages.login %}

{% block title %}{{ t(text.SIGN_IN) }}{% endblock %}
{% block description %}{{ t(text.SIGN_IN_HINT) }}{% endblock %}
{% block footnote %}{{ t(text.FORGOT_PASSWORD) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="stack") %}
    {{ fields.input("login", messages.credentials.LOGIN, icon_name="account-outline", autocomplete="username",
                    autocapitalize="none") }}
    {{ fields.input("password", text.PASSWORD, type="password", icon_name="lock-outline",
                    autocomplete="current-password") }}
    <button class="button">{{ t(text.SIGN_IN) }}</button>
  {% endcall %}
{% endblock %}
