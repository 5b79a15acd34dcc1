// Serves the preview's FileStore, so that an <img> can load a file by its URI.
self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/app-files/')) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});

// A first visit and a hard reload both start without a controller.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
