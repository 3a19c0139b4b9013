/** The app's palette and spacing. */
export const STYLES = `
:root {
  color-scheme: dark;
  --background: #0C0A09; --card: #1C1917; --border: #292524;
  --text: #FAFAF9; --secondary: #A8A29E; --muted: #948D88;
  --action: #FB923C; --success: #22C55E; --coach: #A78BFA;
  background: var(--background);
  color: var(--text);
  font: 600 100%/1.4 Nunito, ui-rounded, system-ui, sans-serif;
}
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; max-width: 430px; min-height: 100dvh; margin: auto; }
header { position: relative; flex: 1; min-height: 180px; }
header svg { position: absolute; width: 100%; height: 100%; }
header strong { position: absolute; top: 24px; left: 24px; font-size: 1.125rem; font-weight: 800; }
main { padding: 8px 24px; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.2; overflow-wrap: anywhere; }
h1 span { white-space: nowrap; }
bdi { color: var(--action); }
p { margin: 12px 0 24px; color: var(--secondary); }
ol { display: grid; gap: 16px; margin-top: 24px; padding: 0; list-style: none; counter-reset: step; }
li {
  --tint: var(--action);
  position: relative; min-height: 44px; padding-left: 56px;
  color: var(--secondary); font-size: .875rem; counter-increment: step;
}
li:nth-child(2) { --tint: var(--success); }
li:nth-child(3) { --tint: var(--coach); }
li::before {
  content: counter(step);
  position: absolute; left: 0; display: grid; place-items: center; width: 44px; height: 44px;
  border-radius: 14px; background: color-mix(in srgb, var(--tint) 16%, transparent);
  color: var(--tint); font-size: 1.125rem; font-weight: 800;
}
b { display: block; color: var(--text); font-size: 1rem; font-weight: 800; }
footer {
  position: sticky; bottom: 0;
  padding: 24px 24px max(24px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, var(--background) 24px);
  text-align: center;
}
a {
  display: block; padding: 16px; border-radius: 16px;
  background: var(--action); color: var(--background); box-shadow: 0 6px 24px #FB923C59;
  font-size: 1.125rem; font-weight: 800; text-decoration: none;
}
a:active { transform: scale(.98); }
a:focus-visible { outline: 2px solid var(--text); outline-offset: 3px; }
small { display: block; margin-top: 16px; color: var(--muted); font-size: .75rem; }
@media (max-width: 359px) { h1 { font-size: 1.5rem; } }
@media (min-width: 600px) {
  :root { display: grid; min-height: 100%; overflow: auto; padding: 24px; background: var(--card); }
  body {
    width: 430px; min-height: 740px; overflow: clip;
    border: 1px solid var(--border); border-radius: 24px; background: var(--background);
  }
}`;
