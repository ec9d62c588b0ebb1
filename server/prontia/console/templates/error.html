{% extends "layouts/standalone.html" %}

{% block title %}{{ t(messages.errors.TITLE) }}{% endblock %}

{% block content %}
  {{ ui.banner(t(error.message, **error.parameters), "error") }}
  <a class="button" href="{{ urls.HOME_PATH }}">{{ t(messages.errors.GO_HOME) }}</a>
  <a class="button tonal" href="{{ urls.LOGIN_PATH }}">{{ t(messages.errors.SIGN_IN_AGAIN) }}</a>
{% endblock %}
