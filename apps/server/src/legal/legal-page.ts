import escapeHtml from 'escape-html';

const LAST_UPDATED_DATE = '8 January 2027';

const STYLE_SHEET = `
  :root { color-scheme: light dark; }
  body { margin: 0; background: #fff; color: #000; font: 1.0625rem/1.5 system-ui, sans-serif; }
  main { max-width: 42rem; margin: 0 auto; padding: 1.5rem 1.25rem 4rem; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 2.125rem; line-height: 1.2; }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; line-height: 1.3; }
  p { margin: 0.5rem 0 1rem; }
  ul { padding-left: 1.25rem; }
  li { margin-bottom: 0.625rem; }
  .date { color: #636366; }
  @media (prefers-color-scheme: dark) {
    body { background: #000; color: #fff; }
    .date { color: #aeaeb2; }
  }`;

/** The facts that differ between deployments. */
export interface OperatorDetails {
  operatorName: string | undefined;
  contactEmail: string;
  hasLanguageModel: boolean;
}

/** A paragraph, or the items of a bulleted list. Always plain text. */
type Block = string | string[];

export interface LegalDocument {
  title: string;
  sections: { heading: string; blocks: Block[] }[];
}

export function describeOperator({ operatorName, contactEmail }: OperatorDetails): string {
  const role = 'the operator of the Earmark server that your app connects to';
  const operator = operatorName === undefined ? role : `${operatorName}, ${role}`;
  return `“We” means ${operator}. You can reach us at ${contactEmail}.`;
}

function renderBlock(block: Block): string {
  if (typeof block === 'string') {
    return `<p>${escapeHtml(block)}</p>`;
  }
  return `<ul>${block.map((item) => `<li>${escapeHtml(item)}</li>`).join('\n')}</ul>`;
}

export function renderLegalPage({ title, sections }: LegalDocument): string {
  const sectionLines = sections.flatMap(({ heading, blocks }) => [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...blocks.map(renderBlock),
  ]);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Earmark</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<main>
<h1>${escapeHtml(title)}</h1>
<p class="date">Earmark · Last updated ${LAST_UPDATED_DATE}</p>
${sectionLines.join('\n')}
</main>
</body>
</html>
`;
}
