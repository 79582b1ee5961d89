// Enhancements only: without this script, a sheet opens by a page load and each form still posts.

function openSheet(dialog) {
  dialog.showModal();
  // Focusing the note field would open the keyboard over the question.
  dialog.querySelector('h2').focus();
}

document.addEventListener('click', (event) => {
  const opener = event.target.closest('[data-opens]');
  if (opener) {
    openSheet(document.getElementById(opener.dataset.opens));
    event.preventDefault();
  } else if (event.target.closest('[data-closes]')) {
    event.target.closest('dialog').close();
    event.preventDefault();
  }
});

// The browser's error page would replace the trip's details and the note.
document.addEventListener('submit', (event) => {
  event.target.querySelector('[data-offline-notice]').hidden = navigator.onLine;
  if (!navigator.onLine) event.preventDefault();
});

// The open attribute in the server's HTML does not make a dialog modal.
for (const dialog of document.querySelectorAll('dialog[open]')) {
  dialog.close();
  openSheet(dialog);
}
