// Runs a form's WebAuthn ceremony, then posts the form with the credential as JSON.
// Safari has WebAuthn's own JSON methods only from version 18.4.

const MESSAGES_BY_ERROR_NAME = {
  InvalidStateError: 'This device already has a passkey for your account. Use another device.',
  NotAllowedError: 'The passkey prompt was closed or timed out. Try again.',
};
const DEFAULT_MESSAGE = 'This browser couldn’t use a passkey. Try Safari or Chrome.';
const RESPONSE_FIELDS = ['clientDataJSON', 'attestationObject', 'authenticatorData', 'signature'];

function decodeBase64Url(text) {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function encodeBase64Url(buffer) {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function decodeId(entity) {
  return { ...entity, id: decodeBase64Url(entity.id) };
}

function decodeOptions(options) {
  return {
    ...options,
    challenge: decodeBase64Url(options.challenge),
    user: options.user && decodeId(options.user),
    allowCredentials: options.allowCredentials?.map(decodeId),
    excludeCredentials: options.excludeCredentials?.map(decodeId),
  };
}

function encodeCredential({ id, type, response }) {
  const fields = RESPONSE_FIELDS.filter((name) => response[name]);
  const entries = fields.map((name) => [name, encodeBase64Url(response[name])]);
  return JSON.stringify({ id, rawId: id, type, response: Object.fromEntries(entries) });
}

async function submitWithPasskey(form) {
  const notice = form.querySelector('[role=alert]');
  notice.hidden = true;
  form.setAttribute('aria-busy', true);
  try {
    const publicKey = decodeOptions(JSON.parse(form.dataset.options));
    const credential = await navigator.credentials[form.dataset.passkey]({ publicKey });
    form.elements.credential.value = encodeCredential(credential);
    form.submit();
  } catch (error) {
    notice.querySelector('span').textContent =
      MESSAGES_BY_ERROR_NAME[error.name] ?? DEFAULT_MESSAGE;
    notice.hidden = false;
    form.removeAttribute('aria-busy');
  }
}

for (const form of document.querySelectorAll('[data-passkey]')) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    if (!form.hasAttribute('aria-busy')) {
      submitWithPasskey(form);
    }
  });
  if ('startOnLoad' in form.dataset) {
    form.requestSubmit();
  }
}
