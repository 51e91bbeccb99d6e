import Toast from "react-native-toast-message";

import { notify, whileBookingInView } from "../notify";
import { useSession } from "../session";

test("news that a trip's screen shows is a toast only away from that screen", () => {
  useSession.setState({ user: { id: "r1" }, language: "en" });
  const show = jest.spyOn(Toast, "show");
  const isToasted = (type, bookingId) => {
    show.mockClear();
    notify("r1", type, { bookingId });
    return show.mock.calls.length > 0;
  };

  const leave = whileBookingInView("b1");
  expect(isToasted("no_driver", "b1")).toBe(false);
  expect(isToasted("no_driver", "b2")).toBe(true);
  expect(isToasted("booking_refused", "b1")).toBe(false);
  expect(isToasted("driver_arrived", "b1")).toBe(true);
  leave();
  expect(isToasted("no_driver", "b1")).toBe(true);
});
