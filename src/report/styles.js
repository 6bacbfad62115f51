import { lightColors as colors } from '../theme/palettes';
import { html } from './html';

// Rows that must stay whole are blocks: WebKit splits a table row in spite of `break-inside`.
// Widths are relative because WebKit and Chromium scale a printed page differently.
export const STYLES = html`<style>
  @page {
    size: A4;
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
    color-scheme: only light;
  }
  body {
    color: ${colors.text};
    font:
      10pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  section {
    margin-top: 16pt;
  }
  h2 {
    margin-bottom: 6pt;
    color: ${colors.primary};
    font-size: 11.5pt;
  }
  strong {
    font-weight: 600;
  }
  footer {
    break-before: avoid;
    margin-top: 16pt;
    color: ${colors.secondaryText};
    font-size: 8pt;
    text-align: center;
  }
  .unbreakable {
    page-break-inside: avoid;
    break-inside: avoid;
  }
  .secondary {
    color: ${colors.secondaryText};
  }
  .numerals {
    font-family: 'Avenir Next Condensed', sans-serif-condensed, 'Arial Narrow', sans-serif;
    font-variant-numeric: tabular-nums;
    font-weight: 700;
    white-space: nowrap;
  }

  .icon {
    flex: none;
    width: 13pt;
    height: 13pt;
    vertical-align: middle;
    stroke-linejoin: round;
  }
  .shirt {
    stroke: ${colors.outline};
  }
  .scored {
    fill: ${colors.primary};
  }
  .scored path {
    fill: none;
    stroke: ${colors.onPrimary};
    stroke-width: 2.4;
    stroke-linecap: round;
  }
  .missed {
    fill: none;
    stroke: ${colors.secondaryText};
    stroke-width: 1.6;
    stroke-linecap: round;
  }
  .team-label {
    display: flex;
    align-items: center;
    gap: 6pt;
    min-width: 0;
    font-weight: 600;
  }
  .team-label bdi {
    min-width: 0;
  }

  header {
    padding: 14pt 18pt 18pt;
    border-radius: 14pt;
    background: ${colors.appBar};
    color: ${colors.onAppBar};
  }
  h1 {
    color: ${colors.onAppBar};
    font-size: 13pt;
  }
  .title-row {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    color: ${colors.onAppBarMuted};
  }
  .scoreboard {
    display: flex;
    gap: 16pt;
    margin-top: 10pt;
    text-align: center;
  }
  .team {
    flex: 1;
    min-width: 0;
    font-size: 14pt;
    font-weight: 600;
    line-height: 1.25;
  }
  .team .shirt {
    width: 42pt;
    height: 42pt;
    margin-bottom: 5pt;
    stroke: ${colors.onAppBar};
    stroke-width: 0.7;
  }
  .score {
    font-size: 60pt;
    line-height: 1;
    letter-spacing: 2pt;
  }
  .shoot-out-result {
    color: ${colors.accent};
    font-size: 12pt;
    font-weight: 600;
  }

  dl {
    display: flex;
    flex-wrap: wrap;
    margin-top: 8pt;
    padding: 7pt 6pt 7pt 18pt;
    border-radius: 14pt;
    background: ${colors.background};
  }
  dl > div {
    padding: 4pt 12pt 4pt 0;
  }
  dt {
    color: ${colors.secondaryText};
    font-size: 8pt;
  }
  dd {
    font-weight: 600;
  }
  .narrow {
    width: 21%;
  }
  .medium {
    width: 36%;
  }
  .wide {
    flex-grow: 1;
    width: 42%;
  }

  .panel {
    overflow: hidden;
    border: 1px solid ${colors.divider};
    border-radius: 10pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    text-align: center;
  }
  th,
  td {
    padding: 6pt 0;
  }
  thead th {
    color: ${colors.secondaryText};
    font-size: 8.5pt;
    font-weight: 600;
  }
  tbody th {
    padding: 6pt 8pt 6pt 12pt;
    text-align: left;
  }
  thead tr,
  tbody tr:first-child {
    border-bottom: 1px solid ${colors.divider};
  }
  .team-column {
    width: 34%;
  }
  .total {
    width: 10%;
    background: ${colors.tonal};
    color: ${colors.onTonal};
    font-weight: 700;
  }

  .attempts {
    display: flex;
    flex-wrap: wrap;
    gap: 5pt;
  }
  .attempts .icon {
    width: 15pt;
    height: 15pt;
  }
  .separator {
    margin: 0 3pt;
    border-left: 1px solid ${colors.outline};
  }
  .caption {
    display: flex;
    align-items: center;
    gap: 12pt;
    padding: 5pt 12pt 0;
    font-size: 9pt;
  }
  .caption strong {
    flex: 1;
    min-width: 0;
  }
  .legend {
    color: ${colors.secondaryText};
    font-size: 8pt;
    white-space: nowrap;
  }
  .legend .icon {
    width: 9pt;
    height: 9pt;
    margin: 0 1pt 1pt 8pt;
  }

  h3 {
    margin: 3pt 0;
    padding: 3pt;
    border-radius: 6pt;
    background: ${colors.background};
    color: ${colors.secondaryText};
    font-size: 8.5pt;
    text-align: center;
  }
  .sides {
    display: flex;
    align-items: center;
    padding: 2.5pt 0;
  }
  .side {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 6pt;
    min-width: 0;
  }
  .home,
  .home .team-label {
    flex-direction: row-reverse;
    text-align: right;
  }
  .side .team-label .shirt {
    width: 36pt;
    height: 16pt;
  }
  .minute {
    width: 36pt;
    color: ${colors.secondaryText};
    font-weight: 600;
    text-align: center;
  }
  .marker {
    display: flex;
    flex: none;
    justify-content: center;
    min-width: 36pt;
  }
  .running-score {
    padding: 0 7pt;
    border-radius: 8pt;
    background: ${colors.primary};
    color: ${colors.onPrimary};
    font-size: 11pt;
    line-height: 15pt;
  }
  .centre-row {
    padding: 3pt 0;
    color: ${colors.secondaryText};
    font-size: 8.5pt;
    text-align: center;
  }

  .notes {
    white-space: pre-wrap;
  }
</style>`;
