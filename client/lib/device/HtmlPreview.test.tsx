import { render, screen } from "@testing-library/react-native";

import { HtmlPreview } from "./HtmlPreview";

jest.mock("react-native-webview", () => ({ WebView: jest.requireActual("react-native").View }));

function renderWebViewProps(html = "<!DOCTYPE html><html><body>Report</body></html>") {
  render(<HtmlPreview html={html} accessibilityLabel="Report preview" />);
  return screen.getByLabelText("Report preview").props;
}

it("disables scripts and persistent storage", () => {
  expect(renderWebViewProps()).toMatchObject({ javaScriptEnabled: false, incognito: true });
});

it("inserts a policy that blocks requests directly after the doctype", () => {
  expect(renderWebViewProps().source.html).toMatch(
    /^<!DOCTYPE html><meta http-equiv="Content-Security-Policy" content="default-src 'none';[^>]*><html>/,
  );
});

it("prepends the policy to a document without a doctype", () => {
  expect(renderWebViewProps("<p>Report</p>").source.html).toMatch(/^<meta [^>]*><p>Report<\/p>$/);
});

it.each([
  ["about:blank", true],
  ["https://example.com", false],
  ["tel:5550100", false],
])("answers a navigation to %s with %s", (url, isAllowed) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it("never hands a URL to the system browser", () => {
  expect(renderWebViewProps().originWhitelist).toEqual(["*"]);
});
