const MAX_PHONE_WIDTH = 500;

const root = document.getElementById('root')!;
const url = new URL(window.location.href);

// A wide window shows the app in a phone-sized frame, which has its own viewport.
if (window.innerWidth > MAX_PHONE_WIDTH && url.searchParams.get('frame') !== 'none') {
  url.searchParams.set('frame', 'none');
  const frame = Object.assign(document.createElement('iframe'), { src: url.href, title: 'Nyoka' });
  root.classList.add('framed');
  root.append(frame);
} else {
  import('./renderPreview').then(({ renderPreview }) => renderPreview(root, url.searchParams));
}
