{% extends "layouts/standalone.html" %}
{% set text = messages.login %}

{% block title %}{{ t(text.CHOOSE_PASSWORD if is_temporary else text.CHANGE_PASSWORD) }}{% endblock %}
{% block description %}{{ t(text.CHOOSE_PASSWORD_HINT if is_temporary else text.CHANGE_PASSWORD_HINT) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="stack") %}
    {% if not is_temporary %}
      {{ fields.input("currentPassword", text.CURRENT_PASSWORD, type="password", autocomplete="current-password") }}
    {% endif %}
    {{ fields.input("newPassword", text.NEW_PASSWORD, text.NEW_PASSWORD_HINT, type="password",
                    autocomplete="new-password") }}
    {{ fields.input("repeatedPassword", text.REPEAT_PASSWORD, type="password", autocomplete="new-password") }}
    <button class="button">{{ t(text.SAVE_PASSWORD) }}</button>
    {% if is_temporary %}
      <button class="button tonal" formaction="{{ urls.LOGOUT_PATH }}">{{ t(text.SIGN_OUT) }}</button>
    {% else %}
      <a class="button tonal" href="{{ urls.HOME_PATH }}">{{ t(common.CANCEL) }}</a>
    {% endif %}
  {% endcall %}
{% endblock %}
