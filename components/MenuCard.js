import Card from "./Card.js";
import DividedList from "./DividedList.js";
import MenuRow from "./MenuRow.js";

/** A MenuRow for each of `links`, then the rows in `children`. */
export default function MenuCard({ title, links, children }) {
  return (
    <Card title={title}>
      <DividedList>
        {links.map((link) => (
          <MenuRow key={link.routeName} {...link} />
        ))}
        {children}
      </DividedList>
    </Card>
  );
}
