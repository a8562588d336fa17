import {
  buildEmailUrl,
  buildPhoneUrl,
} from "@drumside/domain/customers/contactLinks.js";
import ContactRow from "./ContactRow.js";

/** The rows that call and e-mail a contact, as an array that DividedList can divide. */
export const listContactRows = ({ phone, email }) => [
  phone && (
    <ContactRow
      key="phone"
      icon="call-outline"
      text={phone}
      actionLabel="Call"
      url={buildPhoneUrl(phone)}
    />
  ),
  email && (
    <ContactRow
      key="email"
      icon="mail-outline"
      text={email}
      actionLabel="Send an e-mail"
      url={buildEmailUrl(email)}
    />
  ),
];
