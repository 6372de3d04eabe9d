create index catches_public_by_species on catches (species, water_id) where visibility = 'public' and status = 'published';
