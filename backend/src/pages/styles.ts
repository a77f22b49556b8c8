import { palettes, type Palette } from '@estate-pass/contract';

function variables({ tones, ...colours }: Palette): string {
  const toneColours = Object.entries(tones).flatMap(([tone, { ink, tint }]) => [
    [tone, ink],
    [`${tone}Tint`, tint],
  ]);
  return [...Object.entries(colours), ...toneColours]
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');
}

export const BASE_STYLES = `
:root{color-scheme:light dark;${variables(palettes.light)}}
@media(prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}
*{box-sizing:border-box}
body{margin:0;background:var(--background);color:var(--text);font:1rem/1.4 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2,p,dl,dd{margin:0}
h1{font-size:1.375rem}
a{color:var(--accent)}
main,form,.stack{display:flex;flex-direction:column;gap:16px}
main{margin:auto;padding:16px}
.narrow{max-width:28rem;min-height:100dvh;padding:32px 16px 24px}
.centre{text-align:center}
.muted{color:var(--muted);font-size:.875rem}
.label,dt{color:var(--muted);font-size:.75rem;font-weight:700;letter-spacing:.04em;text-transform:uppercase}
dd{margin-bottom:16px;font-size:1.125rem;font-weight:600}
.card{padding:16px;border:1px solid var(--hairline);border-radius:16px;background:var(--card)}
.notice{padding:12px 16px;border-radius:12px;font-weight:600}
${['go', 'wait', 'stop', 'info'].map((tone) => `.${tone}{color:var(--${tone});background:var(--${tone}Tint)}`).join('')}
.field{display:flex;flex-direction:column;gap:4px}
.problem{color:var(--stop);font-size:.875rem}
input,select,textarea,button{min-height:48px;max-width:100%;padding:8px 12px;border-radius:12px;font:inherit}
input,select,textarea{border:1px solid var(--muted);background:var(--card);color:inherit}
button{padding:8px 16px;border:0;background:var(--accentFill);color:var(--onAccentFill);font-weight:700;cursor:pointer}
button:active{transform:scale(.98)}
button:disabled{background:var(--hairline);color:var(--muted);cursor:default}
button.danger{background:var(--stop);color:var(--stopTint)}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
`;
