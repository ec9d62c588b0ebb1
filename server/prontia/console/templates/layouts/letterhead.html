<header class="letterhead">
  {{ ui.icon("prontia") }}
  <div>
    <strong>{{ clinic.name }}</strong>
    <small>{{ [clinic.address, clinic.phone and clinic.phone | phone] | select | join(" · ") }}</small>
  </div>
</header>
