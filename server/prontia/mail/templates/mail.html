<!doctype html>
<html>
  <body style="margin: 0; padding: 24px 12px; background: #f5f7fa; color: #12292e; font: 16px/24px Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 520px; margin: auto; overflow: hidden; border-radius: 16px; background: #ffffff">
      <div style="padding: 20px 24px; background: #007b8e; color: #ffffff; font-weight: 600">{{ mail.sender_name }}</div>
      <div style="padding: 24px">
        <h1 style="margin: 0; font-size: 20px; line-height: 28px">{{ mail.subject }}</h1>
        {% for paragraph in mail.paragraphs %}
        <p style="margin: 16px 0 0; white-space: pre-line">{{ paragraph }}</p>
        {% endfor %}
      </div>
    </div>
  </body>
</html>
