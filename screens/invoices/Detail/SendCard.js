import { hasFailedMail } from "@drumside/domain/invoicing/documentMail.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import PrintButton from "../../../components/PrintButton.js";
import Row from "../../../components/Row.js";
import { useDownload } from "../../../hooks/useDownload.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { presets } from "../../../theme/index.js";
import MailButton from "../MailButton.js";

function MailStatus({ document }) {
  const { formatTimestamp } = useFormat();
  if (!document.mail) return null;
  const { to, at, error } = document.mail;
  return hasFailedMail(document) ? (
    <Notice
      tone="red"
      message={`The e-mail to ${to} was not sent. ${error}.`}
    />
  ) : (
    <AppText variant="secondary">{`E-mailed to ${to}, ${formatTimestamp(at)}`}</AppText>
  );
}

/** Prints, shares and mails an invoice or a credit note. */
export default function SendCard({ kind, document }) {
  const downloadFile = useDownload();
  const { id, number, customerId, mail } = document;
  if (!number) {
    return (
      <Notice message="It gets its number, and can be sent, once it has synced." />
    );
  }
  const fetchAs = (extension) => (api) =>
    api.fetchDocumentFile(kind, id, extension);
  return (
    <Card>
      <MailStatus document={document} />
      <Row isWrapping>
        <MailButton
          customerId={customerId}
          subject={number}
          label={mail ? "Send again" : "E-mail"}
          sendMail={(api) => api.mailDocument(kind, id)}
          style={presets.grow}
        />
        <PrintButton
          label="Print"
          downloadLabel="Download PDF"
          shareLabel="Share the PDF"
          variant="secondary"
          isCompact
          onPress={(outputFile) => outputFile(fetchAs("pdf"))}
          style={presets.grow}
        />
        <Button
          label="E-invoice (XML)"
          variant="text"
          isCompact
          onPress={() => downloadFile(fetchAs("xml"))}
          style={presets.grow}
        />
      </Row>
    </Card>
  );
}
