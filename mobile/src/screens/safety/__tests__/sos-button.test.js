import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Share } from "react-native";
import { api } from "@/services/api";
import { positionUnasked } from "@/services/location";
import { useSession } from "@/state/session";
import { SosButton } from "../sos-button";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("@/services/location", () => ({ positionUnasked: jest.fn() }));

const PATIENCE = { timeout: 30_000 };
const BOOKING = {
  id: "b1",
  pickup: { text: "Haidargarh, Barabanki" },
  drop: { text: "Zaidpur" },
  driver: { name: "Test Driver", regNo: "UP41AT2046", lat: 26.6, lng: 81.36 }
};

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

function openSos(post) {
  jest.spyOn(api, "post").mockImplementation(post);
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <SosButton booking={BOOKING} />
    </QueryClientProvider>
  );
  press("SOS");
}

beforeEach(() => {
  jest.clearAllMocks();
  useSession.setState({ language: "en" });
  openURL.mockResolvedValue(true);
  positionUnasked.mockReturnValue(new Promise(() => {}));
  jest.spyOn(Share, "share").mockResolvedValue({});
});

test("the confirming tap dials 112 while the server has yet to answer, and the trip can be shared", async () => {
  openSos(() => new Promise(() => {}));
  expect(openURL).not.toHaveBeenCalled();
  press("Call 112");
  expect(openURL).toHaveBeenCalledWith("tel:112");

  await screen.findByText("Alerting our office…", {}, PATIENCE);
  press("Share the trip");
  expect(Share.share.mock.calls[0][0].message.split("\n")).toEqual([
    "I need help.",
    "My taxi trip: Haidargarh to Zaidpur.",
    "Driver Test Driver, vehicle UP 41 AT 2046.",
    "The car was last here: https://maps.google.com/?q=26.60000,81.36000"
  ]);
});

test("an alert or a dialler that fails is shown, never passed over", async () => {
  openURL.mockRejectedValue(new Error("No dialler"));
  openSos(() => Promise.reject({ code: "unreachable" }));
  press("Call 112");
  await screen.findByText("Our office could not be reached.", {}, PATIENCE);
  await screen.findByText("The dialler did not open. Dial 112 yourself.", {}, PATIENCE);

  api.post.mockResolvedValue({});
  press("Try again");
  await screen.findByText("Our office has been alerted.", {}, PATIENCE);
});

test("only sharing neither dials nor alerts, and gives the phone's own position once it is known", async () => {
  positionUnasked.mockResolvedValue({ lat: 26.7, lng: 81.4 });
  openSos(async () => ({ url: "https://taxi.example/t/abc" }));
  press("Only share the trip");
  await screen.findByText(
    /^My taxi trip.*I am here: \S+q=26.70000,81.40000.*Follow the car: https:\/\/taxi.example\/t\/abc$/s,
    {},
    PATIENCE
  );
  expect(api.post.mock.calls).toEqual([["/bookings/b1/share"]]);
  expect(openURL).not.toHaveBeenCalled();
});
