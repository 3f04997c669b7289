// Deletes an account through the same API as the app. The session token stays in memory.
const ERROR_TEXTS = {
  VALIDATION_FAILED: 'That doesn’t look right. Check it and try again.',
  CODE_INCORRECT: 'That code isn’t right. Check the latest email and try again.',
  CODE_EXPIRED: 'That code has expired. Start again for a new one.',
  CODE_ATTEMPTS_EXCEEDED: 'Too many wrong tries. Start again for a new code.',
  CODE_RESEND_TOO_SOON: 'We’ve just sent a code. Wait 30 seconds, then try again.',
  SIGN_IN_LOCKED: 'Too many wrong codes for this address. Try again tomorrow.',
  ACCOUNT_SUSPENDED: 'This account is suspended. Write to us to have it deleted.',
};
const DEFAULT_ERROR_TEXT = 'That didn’t go through. Check your connection and try again.';

const emailInput = document.getElementById('email');
const codeInput = document.getElementById('code');
const result = document.getElementById('result');
// A code is single-use, so a retry after a failed deletion reuses the session.
let session;

async function sendRequest(method, path, body) {
  const headers = body ? { 'content-type': 'application/json' } : { authorization: `Bearer ${session.token}` };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const responseBody = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(responseBody.message), { code: responseBody.code });
  }
  return responseBody;
}

/** Hides `form` once `submit` has succeeded. */
function addSubmitHandler(form, submit) {
  const button = form.querySelector('button');
  form.addEventListener('submit', async event => {
    event.preventDefault();
    button.disabled = true;
    try {
      await submit();
      form.hidden = true;
    } catch (error) {
      form.querySelector('.error').textContent = ERROR_TEXTS[error.code] ?? DEFAULT_ERROR_TEXT;
    }
    button.disabled = false;
  });
}

addSubmitHandler(emailInput.form, async () => {
  await sendRequest('POST', '/auth/codes', { email: emailInput.value });
  codeInput.form.hidden = false;
  codeInput.focus();
});

addSubmitHandler(codeInput.form, async () => {
  session ??= await sendRequest('POST', '/auth/session', { email: emailInput.value, code: codeInput.value });
  await sendRequest('DELETE', session.account ? '/me' : '/auth/session');
  result.textContent = session.account ? 'Your account has been deleted.' : 'No Rondo account uses this address.';
  result.hidden = false;
  result.focus();
});
