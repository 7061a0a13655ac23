// Marks a page whose image fails to load. Error events do not bubble, so this listens for capture.
document.addEventListener(
  'error',
  (event) => event.target.closest('.document-page')?.classList.add('failed'),
  true,
);
