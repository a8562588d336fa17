import Card from "./Card.js";
import DividedList from "./DividedList.js";
import MenuRow from "./MenuRow.js";

/** A MenuRow for each of `links`, then the rows in `children`. */
export default function MenuCard({ links, children }) {
  return (
    <Card>
      <DividedList>
        {links.map((link) => (
          <MenuRow key={link.routeName} {...link} />
        ))}
        {children}
      </DividedList>
    </Card>
  );
}
