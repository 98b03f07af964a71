"""Analysis of an avatar photo: everything that depends on neither garments nor pose."""
