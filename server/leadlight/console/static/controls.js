const COPIED_LABEL_DURATION_MS = 2000;

function addListeners(selector, eventName, listener) {
  for (const element of document.querySelectorAll(selector)) {
    element.addEventListener(eventName, (event) => listener(element, event));
  }
}

addListeners('[data-open-dialog]', 'click', (button) => {
  document.getElementById(button.dataset.openDialog).showModal();
});

addListeners('[data-reveal]', 'click', (button) => {
  const input = document.getElementById(button.dataset.reveal);
  const isHidden = input.type === 'password';
  input.type = isHidden ? 'text' : 'password';
  button.setAttribute('aria-pressed', isHidden);
});

addListeners('[data-copy]', 'click', async (button) => {
  await navigator.clipboard.writeText(document.getElementById(button.dataset.copy).value);
  button.textContent = 'Copied';
  setTimeout(() => (button.textContent = 'Copy'), COPIED_LABEL_DURATION_MS);
});

function confirmDiscard(event) {
  event.preventDefault();
}

addListeners('[data-confirm-discard]', 'input', () => {
  window.addEventListener('beforeunload', confirmDiscard);
});

addListeners('[data-confirm-discard]', 'submit', () => {
  window.removeEventListener('beforeunload', confirmDiscard);
});

for (const mirror of document.querySelectorAll('[data-mirror]')) {
  const input = document.getElementById(mirror.dataset.mirror);
  input.addEventListener('input', () => (mirror.textContent = input.value.trim()));
}

/** Returns the browser's name for `timeZone`, which can be an alias such as Asia/Calcutta. */
function resolveTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

for (const select of document.querySelectorAll('[data-detect-time-zone]')) {
  const localZone = resolveTimeZone(undefined);
  const option = [...select.options].find(({ value }) => resolveTimeZone(value) === localZone);
  select.value = option?.value ?? select.value;
}

document.querySelector('[aria-invalid]')?.focus();
