"""A fake of the part of Stripe that Twirl uses: its REST API, a hosted card page and signed webhooks."""
