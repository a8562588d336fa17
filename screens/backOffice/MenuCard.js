import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import MenuRow from "../../components/MenuRow.js";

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
