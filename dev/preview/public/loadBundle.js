// Loads the app from Metro, or from the saved bundle that the `snapshot` query parameter names.
(function loadBundle() {
  // Has no effect once the app has started and removed the splash screen.
  function showFailure(message) {
    document.getElementById('splash')?.setAttribute('data-failed', '');
    document.getElementById('splash-message')?.replaceChildren(message);
  }
  window.addEventListener('error', (event) => showFailure(event.error?.stack ?? event.message));
  window.addEventListener('unhandledrejection', (event) => showFailure(event.reason?.stack ?? String(event.reason)));

  const snapshotName = new URLSearchParams(location.search).get('snapshot');
  const script = document.createElement('script');
  script.src = snapshotName
    ? `snapshots/${encodeURIComponent(snapshotName)}`
    : '/dev/preview/index.bundle?platform=web&dev=true';
  script.onerror = () => showFailure('The app did not compile. See the output of npm run dev.');
  document.body.append(script);
})();
