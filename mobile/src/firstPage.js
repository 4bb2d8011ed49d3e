// A phone's bundle holds every screen. See firstPage.web.js.
