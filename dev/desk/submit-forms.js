// Runs in the browser. Every form goes to a JSON control, so the desk needs no handlers of its own.

const CONFIRMATION_KEY = 'confirmation';

function serializeForm(form) {
  const body = JSON.parse(form.dataset.body);
  for (const field of form.querySelectorAll('[name]')) {
    if (field.value !== '') body[field.name] = field.type === 'number' ? field.valueAsNumber : field.value;
  }
  return JSON.stringify(body);
}

async function submitForm(form) {
  const button = form.querySelector('button');
  button.disabled = true;
  try {
    const response = await fetch(form.action, {
      method: form.dataset.method,
      headers: { 'Content-Type': 'application/json' },
      body: serializeForm(form),
    });
    if (!response.ok) throw new Error((await response.json()).message);
    sessionStorage.setItem(CONFIRMATION_KEY, `Done: ${button.textContent}`);
    location.reload();
  } catch (error) {
    form.querySelector('[role=alert]').textContent = error.message;
    button.disabled = false;
  }
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  submitForm(event.target);
});

document.querySelector('[role=status]').textContent = sessionStorage.getItem(CONFIRMATION_KEY);
sessionStorage.removeItem(CONFIRMATION_KEY);
