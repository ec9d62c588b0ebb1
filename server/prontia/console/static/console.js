// Conveniences only: every page and form works without this file.

document.querySelector('[aria-invalid]')?.focus();

document.querySelector('[data-print]')?.addEventListener('click', () => window.print());

document.querySelector('[data-select-all]')?.addEventListener('change', event => {
  for (const checkbox of document.getElementsByName('patientIds')) {
    checkbox.checked = event.target.checked;
  }
});

// A second submission would discard the first response, which can hold a password.
document.addEventListener('submit', event => {
  const form = event.target;
  if (form.hasAttribute('aria-busy')) {
    event.preventDefault();
  } else if (form.method === 'post' && !form.matches('.download')) {
    form.setAttribute('aria-busy', 'true');
  }
});

// The Back button can restore a page as it was when its form was submitted.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) {
    form.removeAttribute('aria-busy');
  }
});
