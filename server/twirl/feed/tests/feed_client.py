def list_captions(client, **query):
    """Return the captions of a feed's looks, from the page at `query` to the end."""
    captions = []
    while True:
        page = client.get("/feed", query).json()
        captions += [card["caption"] for card in page["results"]]
        if page["nextCursor"] is None:
            return captions
        query["cursor"] = page["nextCursor"]
