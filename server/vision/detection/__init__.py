"""Garment detection: cut-out, category, colour, season and brand."""
