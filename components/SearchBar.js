import { presets } from "../theme/index.js";
import RefreshButton from "./RefreshButton.js";
import Row from "./Row.js";
import SearchField from "./SearchField.js";

/** The search field of a list, then `children`, then the refresh button. */
export default function SearchBar({ children, ...searchProps }) {
  return (
    <Row>
      <SearchField {...searchProps} sharesRow style={presets.fill} />
      {children}
      <RefreshButton />
    </Row>
  );
}
