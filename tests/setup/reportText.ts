/** The HTML of each page of a report. */
export function splitPages(html: string): string[] {
  return html.split('<article class="page">').slice(1);
}

/** The text of a report or of one page, with its entities still escaped. */
export function extractText(html: string): string {
  return html
    .replace(/<head>[^]*<\/head>/, "")
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");
}
