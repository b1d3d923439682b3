import type { Theme } from '../styles/themes';
import { css } from './html';
import { LINE_HEIGHT } from './pagination';

export function createStyleSheet(theme: Theme): string {
  return css`
    @page {
      margin: 14mm;
    }
    body {
      margin: 0;
      font:
        11px/${LINE_HEIGHT}px Helvetica,
        Arial,
        Roboto,
        sans-serif;
      color: ${theme.ink};
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    section + section {
      page-break-before: always;
    }
    figure,
    tbody {
      page-break-inside: avoid;
    }
    .running-head {
      display: flex;
      justify-content: space-between;
      margin-bottom: 10px;
    }
    header {
      padding: 14px 18px;
      border-radius: 12px;
      background: ${theme.tint};
    }
    h1 {
      margin: 0;
      font-size: 24px;
      line-height: 30px;
      overflow-wrap: anywhere;
    }
    h2 {
      margin: 16px 0 6px;
      font-size: 10px;
      letter-spacing: 1.5px;
      text-transform: uppercase;
      color: ${theme.primary};
    }
    dl {
      display: grid;
      grid-template-columns: repeat(4, 1fr);
      gap: 8px;
      margin: 8px 0 0;
    }
    dd {
      margin: 0;
      font-size: 12px;
      font-weight: bold;
      white-space: pre-line;
    }
    p {
      margin: 0;
    }
    figure {
      margin: 12px 0 0;
      padding: 10px;
      border: 1px solid ${theme.border};
      border-radius: 10px;
    }
    figcaption {
      display: flex;
      justify-content: space-between;
      margin-bottom: 8px;
    }
    figcaption b {
      font-size: 14px;
    }
    svg {
      display: block;
    }
    dt,
    .detail {
      color: ${theme.softInk};
    }
    .footnote {
      margin-top: 12px;
      font-size: 10px;
    }
    .review {
      color: ${theme.notice};
    }
    .chip {
      white-space: nowrap;
    }
    .latest {
      font-weight: bold;
      fill: ${theme.babyLine};
    }
    .measurements table {
      table-layout: fixed;
    }
  `;
}
