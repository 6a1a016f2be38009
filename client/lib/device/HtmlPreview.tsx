import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

import type { HtmlPreviewProps } from "@/types/services";

/** The web view has no option that blocks subresource requests. */
const POLICY_TAG =
  '<meta http-equiv="Content-Security-Policy" ' +
  `content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">`;

/** A tag before the doctype would switch the document to quirks mode. */
function insertPolicyTag(html: string): string {
  return html.replace(/^(\s*<!doctype[^>]*>)?/i, `$1${POLICY_TAG}`);
}

export function HtmlPreview({ html, accessibilityLabel, style }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html: insertPolicyTag(html) }}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      // A URL outside `originWhitelist` would open in the browser instead of reaching the filter.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      javaScriptEnabled={false}
      incognito
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
    />
  );
}
