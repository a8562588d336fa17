import { findHeading } from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

for (const routeName of ["Team", "MemberEditor", "Invitation", "Settings"]) {
  testScreen(routeName, "refers an admin to the browser", async (phone) => {
    await phone.openScreen({ userId: phone.roastery.admin.id });
    expect(await findHeading("For admins")).toBeVisible();
  });
}
