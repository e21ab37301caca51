import { html } from './html';

/** Black on white with no background fills, which printers omit. The margins are padding: iOS ignores those of `@page`. */
export const CARD_STYLES = html`<style>
  @page {
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: black;
    font:
      11px/15px -apple-system,
      Roboto,
      'Noto Sans',
      Arial,
      sans-serif;
    -webkit-text-size-adjust: none;
  }
  section {
    padding: 44px;
  }
  section + section {
    break-before: page;
    page-break-before: always;
  }
  header {
    display: flex;
    gap: 16px;
    align-items: flex-end;
    justify-content: space-between;
    padding-bottom: 6px;
    border-bottom: 2px solid;
  }
  header > p {
    flex: none;
    text-align: end;
  }
  h1 {
    font-size: 18px;
    line-height: 22px;
    overflow-wrap: anywhere;
  }
  dl {
    display: flex;
    margin: 10px 0 8px;
    border: 1px solid;
  }
  dl > div {
    flex: 1;
    padding: 6px 10px;
  }
  dl > div + div {
    border-inline-start: 1px solid;
  }
  dd {
    font-size: 18px;
    line-height: 22px;
    font-weight: 700;
  }
  dt,
  th,
  figcaption {
    font-size: 10px;
    line-height: 12px;
    font-weight: 700;
  }
  table {
    width: 100%;
    margin-top: 10px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  figure {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 3px 2px;
    border: 1px solid;
    text-align: center;
  }
  th {
    border-bottom-width: 2px;
    overflow-wrap: anywhere;
    hyphens: auto;
  }
  td {
    font-variant-numeric: tabular-nums;
  }
  .number {
    width: 26px;
    font-weight: 700;
  }
  .waypoint {
    width: 204px;
    padding-inline: 6px;
    text-align: start;
    overflow-wrap: anywhere;
  }
  .grid {
    font-family: Menlo, 'Roboto Mono', 'DejaVu Sans Mono', monospace;
  }
  .bearing {
    width: 60px;
    font-size: 12px;
    font-weight: 700;
  }
  th.bearing {
    font-size: 10px;
  }
  figure {
    margin-top: 12px;
  }
  figcaption {
    margin-bottom: 4px;
  }
  svg {
    display: block;
    width: 100%;
    border: 1px solid;
    direction: ltr;
    font-size: 10px;
  }
</style>`;
