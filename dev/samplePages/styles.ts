export const SAMPLE_STYLES = `
  :where(main *) { display: block }
  * { box-sizing: border-box; margin: 0; scrollbar-width: none }
  html { color-scheme: dark; background: #101114; color: #f1f1f1; font: 15px/1.35 'Segoe UI', system-ui, sans-serif }
  body { display: flex; flex-direction: column; min-height: 100vh }
  quietline-note * { font-family: 'Segoe UI', system-ui !important }
  main { flex: 1 }
  ul { padding: 0 }
  a { color: inherit; text-decoration: none }
  b, h2, h3 { font-weight: 600 }
  h2, h3, p { padding: 10px 16px 6px; font-size: 17px }
  p { font-size: 15px }
  small { color: #a4a6ad; font-size: 13px }
  header b { flex: 1; font-size: 19px; font-weight: 700 }
  nav { position: sticky; bottom: 0; border-top: 1px solid #26282e; background: #101114 }
  nav, [role=tablist] { display: flex }
  nav > *, [role=tab] { flex: 1 }
  footer { display: flex; gap: 16px; justify-content: center; padding: 24px 0; color: #a4a6ad; font-size: 12px }
  footer a { text-decoration: underline }
  .row { display: flex; align-items: center; gap: 12px; padding: 10px 16px }
  .tab { display: grid; justify-items: center; gap: 2px; padding: 8px 0; font-size: 11px }
  .tag { padding: 3px 10px; border: 1px solid #33353c; border-radius: 12px; font-size: 12px }
  .icon { width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 1.7; stroke-linejoin: round; stroke-linecap: round }
  .picture { width: 100% }
  .avatar { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; font-weight: 600 }
  .pill { display: flex; align-items: center; gap: 6px; padding: 6px 14px; border-radius: 18px; background: #24262c; font-size: 14px }
  .card { width: calc(100% - 32px); margin: 8px 16px; padding: 12px; border: 0; border-radius: 12px; background: #24262c; font: inherit }
  .divided { border-bottom: 1px solid #26282e }
  .video .picture { flex: none; width: 140px; border-radius: 8px }
  .tiles { display: grid; grid-template-columns: 1fr 1fr; gap: 3px }
  .stories { justify-content: space-between; gap: 0; text-align: center }
  .stories .picture { width: 66px; margin: 0 auto 4px; border-radius: 50%; outline: 2px solid #d9895b; outline-offset: 2px }
  .stories small { padding-top: 4px; font-size: 11px }
  .pager { height: calc(100vh - 104px); overflow-y: auto; scroll-snap-type: y mandatory }
  .pager > * { height: 100%; overflow: hidden; scroll-snap-align: start }
`;
