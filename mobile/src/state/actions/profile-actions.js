import { setUser } from "../session";

const PLACES = "/me/places";

const overPlaces = (change) => ({
  reads: () => [PLACES],
  overRead: (data, action) => ({ ...data, items: change(data.items, action) })
});

export const profileActions = {
  profile: {
    request: (data) => ({ method: "patch", url: "/me", data }),
    reads: () => ["/me"],
    overRead: (user, { payload }) => ({ ...user, ...payload }),
    onSent: setUser
  },

  rating: {
    request: (data) => ({ method: "post", url: "/ratings", data }),
    overBooking: (booking, { payload }) => ({ ...booking, stars: payload.stars })
  },

  addPlace: {
    request: (data) => ({ method: "post", url: PLACES, data }),
    // After a lost reply the server lists it already, under an id that this phone has not learnt.
    ...overPlaces((places, { id, payload }) => [
      ...places.filter(({ label }) => label !== payload.label),
      { ...payload, id }
    ])
  },

  changePlace: {
    request: ({ id, ...data }) => ({ method: "put", url: `${PLACES}/${id}`, data }),
    ...overPlaces((places, { payload }) => places.map((place) => (place.id === payload.id ? payload : place)))
  },

  removePlace: {
    request: ({ id }) => ({ method: "delete", url: `${PLACES}/${id}` }),
    ...overPlaces((places, { payload }) => places.filter(({ id }) => id !== payload.id))
  }
};
